import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing, type IconName } from '../../ui';
import { KioskButton } from '../controls/KioskButton';
import { createRendererStyles, useRenderer } from '../RendererContext';

const MIN_WIDTH_FOR_BACK_LABEL = 380;

const ACTION_ICONS = { next: 'arrow-right', submit: 'check', retry: 'refresh' } satisfies Record<
  string,
  IconName
>;

interface QuestionFooterProps extends PropsWithChildren {
  action: keyof typeof ACTION_ICONS;
  canGoBack: boolean;
  isBusy: boolean;
  isDisabled: boolean;
  onBack(): void;
  onNext(): void;
}

/** Back and Next, after `children`. In a short viewport they form a column beside the question. */
export function QuestionFooter(props: QuestionFooterProps): ReactNode {
  const { action, canGoBack, isBusy, isDisabled, onBack, onNext, children } = props;
  const { layout, viewport, isTablet, translate } = useRenderer();
  const styles = useStyles();
  const isNarrow =
    viewport.width < MIN_WIDTH_FOR_BACK_LABEL || (layout.isCompact && action === 'retry');
  return (
    <View style={layout.isShort ? styles.column : styles.row}>
      {children}
      {canGoBack && (
        <KioskButton
          variant="outlined"
          label={translate('back')}
          leadingIcon="arrow-left"
          isLabelHidden={isNarrow}
          isDisabled={isDisabled || isBusy}
          onPress={onBack}
        />
      )}
      <KioskButton
        label={translate(action)}
        trailingIcon={ACTION_ICONS[action]}
        isBusy={isBusy}
        isDisabled={isDisabled}
        onPress={onNext}
        style={!layout.isShort && (isTablet ? styles.tabletNextButton : styles.phoneNextButton)}
      />
    </View>
  );
}

const useStyles = createRendererStyles(({ layout, isTablet }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.xxs,
    paddingBottom: isTablet ? spacing.xl : spacing.sm,
  },
  column: {
    width: 188,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingEnd: layout.gutter,
    paddingBottom: spacing.sm,
  },
  phoneNextButton: { flex: 1 },
  tabletNextButton: { minWidth: 240, marginStart: 'auto' },
}));
