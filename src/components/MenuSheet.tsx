import { View } from 'react-native';
import MenuRow, { type MenuRowProps } from './MenuRow';
import Sheet, { type SheetProps } from './Sheet';

interface MenuSheetProps extends Pick<SheetProps, 'title' | 'onClose'> {
  /** A false item is left out. */
  items: (MenuRowProps | false)[];
}

/** A list of actions that closes when one is chosen. */
const MenuSheet: React.FC<MenuSheetProps> = ({ title, onClose, items }) => (
  <Sheet title={title} onClose={onClose}>
    <View>
      {items.map(
        item =>
          item && (
            <MenuRow
              key={item.label}
              trailing={null}
              {...item}
              onPress={() => {
                onClose();
                item.onPress?.();
              }}
            />
          ),
      )}
    </View>
  </Sheet>
);

export default MenuSheet;
