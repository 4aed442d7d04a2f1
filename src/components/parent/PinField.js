import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { useApp } from '../../context/appContext';
import { useColors } from '../../context/look';
import { Fault } from '../common/Field';
import { Txt } from '../common/Txt';

const styles = StyleSheet.create({ field: { gap: 6 } });

export function PinField({ label, error, digits, testID, onSubmit, onTextChange, ...props }) {
  const colors = useColors();
  const { parentSession } = useApp();
  const theme = useMemo(
    () => ({
      containerStyle: { justifyContent: 'center', gap: 6 },
      pinCodeContainerStyle: {
        flexShrink: 1,
        height: 52,
        borderColor: colors.outline,
        backgroundColor: colors.surface,
      },
      pinCodeTextStyle: { color: colors.text },
    }),
    [colors],
  );
  return (
    <View style={styles.field}>
      <Txt kind="note" tone="secondary" isCentered>
        {label}
      </Txt>
      <OtpInput
        numberOfDigits={digits}
        secureTextEntry
        hideStick
        focusColor={colors.accent}
        theme={theme}
        onTextChange={(text) => {
          parentSession.touch();
          onTextChange?.(text);
        }}
        // The library's defaults would invite the system to fill in a text message's code.
        textInputProps={{
          testID,
          'aria-label': label,
          autoComplete: 'off',
          contextMenuHidden: true,
          textContentType: 'none',
          enterKeyHint: 'done',
          onSubmitEditing: onSubmit,
        }}
        {...props}
      />
      <Fault text={error} isCentered />
    </View>
  );
}
