import type { LucideIcon } from 'lucide-react-native';

import { ListCard } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetControlProps } from './Sheet';

export interface MenuItem {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly onSelect: () => void;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
}

interface MenuSheetProps extends SheetControlProps {
  title: string;
  items: readonly MenuItem[];
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {items.map(({ label, icon, onSelect, isDestructive, isDisabled }) => {
          const color = isDestructive ? 'fault' : 'text';
          const handlePress = () => {
            sheetProps.onClose();
            onSelect();
          };
          return (
            <ListRow
              key={label}
              title={label}
              color={color}
              leading={<Icon icon={icon} color={color} />}
              trailing={null}
              isDisabled={isDisabled}
              onPress={handlePress}
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}
