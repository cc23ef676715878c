/** Lets a frame be drawn. `setImmediate` is a microtask in React Native and would not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
