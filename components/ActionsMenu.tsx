import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Menu } from "react-native-paper";

import { lettering, radius, space } from "@/constants/theme";
import { useDismissKey } from "@/hooks/useDismissKey";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type IconName } from "./Icon";
import type { ButtonAction } from "./PillButton";
import { RoundButton } from "./RoundButton";

export interface MenuAction extends ButtonAction {
  icon: IconName;
  destroys?: boolean;
}

/** Those that don't apply are left out. */
export type MenuActions = (MenuAction | false | undefined)[];

interface ActionsMenuProps {
  label: string;
  /** As a function, they are worked out only once the menu opens. */
  actions: MenuActions | (() => MenuActions);
  renderButton(action: ButtonAction): ReactElement;
}

interface OpenMenuProps extends Omit<ActionsMenuProps, "renderButton"> {
  onClose(): void;
}

/** While a menu grows, a quick tap begins on one item and ends on another. */
const AT_ONCE = { animation: { scale: 0 } };

function OpenMenu({ label, actions, onClose }: OpenMenuProps): ReactElement {
  const palette = usePalette();
  // Paper lets Back leave the page as well, and can stop listening once it is drawn again.
  useDismissKey(onClose);
  const item = ({ label, icon, destroys, onPress }: MenuAction): ReactElement => (
    <Menu.Item
      key={label}
      title={label}
      accessibilityLabel={label}
      leadingIcon={() => <Icon name={icon} color={destroys ? "error" : "emblem"} />}
      containerStyle={styles.item}
      titleStyle={[lettering.body, { color: destroys ? palette.error : palette.ink }]}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  );
  return (
    <View style={styles.under}>
      <Menu
        visible
        mode="flat"
        theme={AT_ONCE}
        anchor={<View style={styles.anchor} />}
        contentStyle={[styles.menu, { borderColor: palette.outline }]}
        onDismiss={onClose}
      >
        <View role="region" aria-label="Menu">
          <View role="menu" aria-label={label}>
            {(Array.isArray(actions) ? actions : actions()).map((action) => action && item(action))}
          </View>
        </View>
      </Menu>
    </View>
  );
}

export function ActionsMenu({ label, actions, renderButton }: ActionsMenuProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <View>
      {renderButton({ label, onPress: () => setOpen(true) })}
      {/* Only while open: a closed menu of Paper's animates, and takes the focus, as it mounts. */}
      {open && <OpenMenu label={label} actions={actions} onClose={close} />}
    </View>
  );
}

/** A page's rare actions, for the right end of its top bar. */
export function MoreActions({ actions }: { actions: MenuActions }): ReactElement {
  return (
    <View style={styles.flush}>
      <ActionsMenu
        label="More actions"
        actions={actions}
        renderButton={(action) => <RoundButton {...action} icon="ellipsis-horizontal" />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  flush: { marginRight: -space.sm },
  under: { position: "absolute", left: 0, right: 0, bottom: 0 },
  anchor: { height: 1 },
  menu: { borderRadius: radius.card, borderWidth: 1, paddingHorizontal: space.xs },
  item: { alignItems: "center" },
});
