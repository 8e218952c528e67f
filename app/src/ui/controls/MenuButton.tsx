import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../display/Icon';
import { Menu, type MenuItem } from '../overlays/Menu';
import { useMenuAnchor } from '../overlays/useMenuAnchor';
import { IconButton } from './IconButton';

interface MenuButtonProps {
  /** The accessible name of the button and of its menu. */
  label: string;
  icon?: IconName;
  items: MenuItem[];
}

export function MenuButton({ label, icon = 'dots-vertical', items }: MenuButtonProps): ReactNode {
  const { anchorRef, openMenu, menuProps } = useMenuAnchor();
  return (
    <View ref={anchorRef} collapsable={false}>
      <IconButton icon={icon} label={label} onPress={openMenu} />
      <Menu label={label} items={items} {...menuProps} />
    </View>
  );
}
