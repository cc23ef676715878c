import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { selectFindings } from '../../../../core/state/editorSelectors';
import { useAppSelector } from '../../../hooks/useRuntime';

/** Tells a screen reader about each fault that was not there at the previous validation. */
export function useFaultAnnouncements(): void {
  const findings = useAppSelector(selectFindings);
  const previousFindingsRef = useRef(findings);
  useEffect(() => {
    const previousIds = previousFindingsRef.current.map(({ id }) => id);
    previousFindingsRef.current = findings;
    const sentences = findings
      .filter(({ id, severity }) => severity === 'fault' && !previousIds.includes(id))
      .map(({ bar, title }) => `Fault in bar ${bar}: ${title}.`);
    if (sentences.length > 0) AccessibilityInfo.announceForAccessibility(sentences.join(' '));
  }, [findings]);
}
