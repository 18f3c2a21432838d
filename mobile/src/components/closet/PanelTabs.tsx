import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';
import { ChipTabs } from '../common/controls/ChipTabs';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/typography/AppText';
import { DelayedMount } from '../deferred/DelayedMount';
import {
  getGroupName,
  GROUP_NAMES,
  PANEL_LABELS,
  PANELS_BY_GROUP,
  type GroupName,
  type PanelId,
} from './closetTabs';

interface PanelTabsProps {
  panelId: PanelId;
  onSelect: (panelId: PanelId) => void;
}

interface GroupTabsProps extends Pick<PanelTabsProps, 'onSelect'> {
  groupName: GroupName;
}

const GroupTabs = memo(function GroupTabs({ groupName, onSelect }: GroupTabsProps) {
  return (
    <View role="tablist" style={styles.groups}>
      {GROUP_NAMES.map(name => (
        <Touchable
          key={name}
          role="tab"
          accessibilityLabel={name}
          aria-selected={name === groupName}
          onPress={() => onSelect(PANELS_BY_GROUP[name][0])}
          style={styles.group}
        >
          <AppText
            variant="bodyStrong"
            color={name === groupName ? 'textPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {name}
          </AppText>
          {name === groupName && <View style={styles.underline} />}
        </Touchable>
      ))}
    </View>
  );
});

/** The four groups, above the panels of the selected one. */
export function PanelTabs({ panelId, onSelect }: PanelTabsProps) {
  const groupName = getGroupName(panelId);

  return (
    <>
      <GroupTabs groupName={groupName} onSelect={onSelect} />
      <View style={styles.panels}>
        <DelayedMount>
          <ChipTabs
            key={groupName}
            tabs={PANELS_BY_GROUP[groupName].map(id => ({ id, label: PANEL_LABELS[id] }))}
            selectedId={panelId}
            onSelect={onSelect}
          />
        </DelayedMount>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  groups: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.borderColor,
  },
  group: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  panels: { minHeight: sizes.touchTarget },
  underline: {
    position: 'absolute',
    bottom: -1,
    width: 48,
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.accentColor,
  },
});
