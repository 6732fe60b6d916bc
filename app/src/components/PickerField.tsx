import { Picker } from '@react-native-picker/picker';
import { StyleSheet } from 'react-native';

import { space, TOUCH_SIZE } from '../config/metrics';
import { palette } from '../config/palette';
import { typeScale } from '../config/typeface';
import type { ChoiceProps } from './ChipChoice';
import { FieldFrame, fieldBox } from './FieldFrame';

/** The platform's own picker. Values are strings, which is all that a browser's returns. */
export function PickerField<Value extends string>(props: ChoiceProps<Value>) {
  const { label, choices, value, onChoose, testID } = props;
  return (
    <FieldFrame label={label}>
      <Picker
        testID={testID}
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={(chosen) => onChoose(chosen)}
        style={[fieldBox, typeScale.body, styles.picker]}
        itemStyle={styles.iosWheel}
      >
        {choices.map((choice) => (
          <Picker.Item key={choice.value} value={choice.value} label={choice.label} />
        ))}
      </Picker>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picker: { color: palette.ink, paddingHorizontal: space.sm },
  iosWheel: { height: TOUCH_SIZE * 3 },
});
