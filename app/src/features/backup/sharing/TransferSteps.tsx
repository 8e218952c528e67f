import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, ListRow, ListSection, radii, Text } from '../../../ui';

const MARKER_SIZE = 28;
const STEPS = [
  {
    title: 'Send the file to each device',
    description: 'By AirDrop, Quick Share, mail or a drive.',
  },
  { title: 'Add it there', description: 'Open Settings, then Restore from a file.' },
  {
    title: 'Bring the responses together',
    description: 'Back up each device and restore the files here. Nothing is counted twice.',
  },
];

export function TransferSteps(): ReactNode {
  const styles = useStyles();
  return (
    <ListSection title="How it works" isOutlined>
      {STEPS.map((step, index) => (
        <ListRow
          key={step.title}
          {...step}
          leading={
            <View style={styles.marker}>
              <Text variant="titleSmall" color="onPrimaryContainer">
                {index + 1}
              </Text>
            </View>
          }
        />
      ))}
    </ListSection>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
