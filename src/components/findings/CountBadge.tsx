import type { Severity } from '../../core/rules/rule';
import { formatCount } from '../../core/text';
import { Badge } from '../controls/Badge';
import { SEVERITY_ICONS } from './SeverityIcon';

/** Renders nothing for a `count` of zero. */
export function CountBadge({ severity, count }: { severity: Severity; count: number }) {
  return (
    count > 0 && (
      <Badge tone={severity} icon={SEVERITY_ICONS[severity]} label={formatCount(count, severity)} />
    )
  );
}
