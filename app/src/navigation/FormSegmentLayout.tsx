import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppBar, createThemedStyles, Screen, SegmentedControl, spacing, useLayout } from '../ui';
import { useRequiredContext } from '../useRequiredContext';
import { useAppNavigation, type FormSegment } from './routes';

const SEGMENT_OPTIONS: { value: FormSegment; label: string }[] = [
  { value: 'questions', label: 'Questions' },
  { value: 'kiosk', label: 'Kiosk' },
  { value: 'responses', label: 'Responses' },
  { value: 'analytics', label: 'Analytics' },
];

interface FormHeader {
  title: string;
  /** Such as `Published · v3`. */
  statusLabel: string;
  segment: FormSegment;
  selectSegment(segment: FormSegment): void;
}

export const FormHeaderContext = createContext<FormHeader | undefined>(undefined);

export function useFormHeader(): FormHeader {
  return useRequiredContext(FormHeaderContext, 'FormHeaderContext');
}

interface FormSegmentLayoutProps extends PropsWithChildren {
  /** Replaces the form's status below its title. */
  subtitle?: string;
  actions?: ReactNode;
}

/** The root of each segment of the Form screen: the app bar, the segment switch and `children`. */
export function FormSegmentLayout({
  subtitle,
  actions,
  children,
}: FormSegmentLayoutProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { title, statusLabel, segment, selectSegment } = useFormHeader();
  const { gutter, isCompact, isExpanded, isShort } = useLayout();
  const isSwitchInAppBar = isExpanded || (isShort && !isCompact);
  const segmentSwitch = (
    <SegmentedControl
      role="tab"
      label="Form"
      options={SEGMENT_OPTIONS}
      value={segment}
      onChange={selectSegment}
      style={
        isSwitchInAppBar ? styles.centeredSwitch : [styles.switch, { marginHorizontal: gutter }]
      }
    />
  );

  return (
    <Screen>
      <View style={isSwitchInAppBar && styles.dividedHeader}>
        <AppBar
          title={title}
          subtitle={isCompact ? undefined : (subtitle ?? statusLabel)}
          onBack={navigation.goBack}
          center={isSwitchInAppBar ? segmentSwitch : undefined}
          actions={actions}
        />
        {!isSwitchInAppBar && segmentSwitch}
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dividedHeader: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  centeredSwitch: { minWidth: 340 },
  switch: { marginTop: spacing.xxs, marginBottom: spacing.sm },
}));
