import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';
import type { SheetState } from './useSheet';

export interface MenuAction extends ListRowProps {
  onPress(): void;
}

interface MenuSheetProps extends SheetState {
  title: string;
  actions: MenuAction[];
}

/** Closes when an action is chosen. */
export function MenuSheet({ actions, ...sheet }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => {
              sheet.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
