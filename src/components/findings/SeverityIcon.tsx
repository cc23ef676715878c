import CircleXIcon from 'lucide-react-native/icons/circle-x';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import type { Severity } from '../../core/rules/rule';
import { Icon } from '../controls/Icon';

export const SEVERITY_ICONS = { fault: CircleXIcon, caution: TriangleAlertIcon };

export function SeverityIcon({ severity }: { severity: Severity }) {
  return <Icon icon={SEVERITY_ICONS[severity]} size="medium" color={severity} />;
}
