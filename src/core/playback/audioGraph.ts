// The part of the Web Audio API that behaves alike in browsers and in react-native-audio-api.

export interface SampleBuffer {
  readonly sampleRate: number;
  getChannelData(channel: number): Float32Array;
}

export interface GraphParameter {
  value: number;
  setTargetAtTime(target: number, startTime: number, timeConstant: number): unknown;
}

export interface GraphNode {
  connect(destination: GraphNode): unknown;
  disconnect(): void;
}

export interface GraphGain extends GraphNode {
  readonly gain: GraphParameter;
}

export interface GraphSource extends GraphNode {
  start(time: number, offset?: number): void;
  stop(time: number): void;
}

export interface AudioGraph {
  readonly currentTime: number;
  readonly destination: GraphNode;
  resume(): Promise<unknown>;
  suspend(): Promise<unknown>;
  createGain(): GraphGain;
  createStereoPanner(): GraphNode & { readonly pan: GraphParameter };
  createOscillator(): GraphSource & { readonly frequency: GraphParameter };
  createBufferSource(): GraphSource & {
    buffer: SampleBuffer | null;
    readonly playbackRate: GraphParameter;
  };
}
