import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../controls/Button';
import { EmptyState } from '../controls/EmptyState';
import { ScreenFrame } from '../controls/Screen';

/** Replaces the navigator after a rendering error. The store, with any unsaved work, lives on. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <ScreenFrame>
      <EmptyState
        icon={CircleAlertIcon}
        title="Something went wrong"
        message="That screen could not be shown. Your exercises are not affected."
      >
        <Button
          label="Back to the Library"
          variant="primary"
          isLarge
          onPress={() => resetErrorBoundary()}
        />
      </EmptyState>
    </ScreenFrame>
  );
}
