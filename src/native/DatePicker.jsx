import DateTimePicker from '@react-native-community/datetimepicker';
import { useTheme } from '@react-navigation/native';
import React, { useCallback, useEffect, useRef, useState } from 'react';
import {
  Modal,
  Platform,
  StyleSheet,
  Text,
  TouchableOpacity,
  View,
} from 'react-native';

import { RADIUS, TARGET } from '../theme/metrics.js';

function AndroidDialog({ value, maximumDate, onPick, onCancel }) {
  // The library opens its dialog again, back on `value`, when a handler changes.
  const handlers = useRef();
  useEffect(() => {
    handlers.current = { onPick, onCancel };
  });
  const pick = useCallback((_, date) => handlers.current.onPick(date), []);
  const cancel = useCallback(() => handlers.current.onCancel(), []);
  const [firstValue] = useState(value);

  return (
    <DateTimePicker
      mode="date"
      value={firstValue}
      maximumDate={maximumDate}
      onValueChange={pick}
      onDismiss={cancel}
      onError={cancel}
    />
  );
}

function DialogButton({ label, onPress }) {
  const { colors } = useTheme();
  return (
    <TouchableOpacity
      accessibilityRole="button"
      onPress={onPress}
      style={styles.button}
    >
      <Text style={[styles.buttonLabel, { color: colors.primary }]}>
        {label}
      </Text>
    </TouchableOpacity>
  );
}

// iOS gives a bare calendar, which also reports a change when its month turns.
function IosDialog({ title, value, maximumDate, onPick, onCancel }) {
  const { colors, dark } = useTheme();
  const [date, setDate] = useState(value);

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onCancel}
          style={[styles.dialog, { backgroundColor: colors.card }]}
        >
          <Text
            accessibilityRole="header"
            style={[styles.title, { color: colors.text }]}
          >
            {title}
          </Text>
          <DateTimePicker
            mode="date"
            display="inline"
            value={date}
            maximumDate={maximumDate}
            accentColor={colors.primary}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_, picked) => setDate(picked)}
          />
          <View style={styles.buttons}>
            <DialogButton label="Cancel" onPress={() => onCancel()} />
            <DialogButton label="Done" onPress={() => onPick(date)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export default function DatePicker(props) {
  const Dialog = Platform.OS === 'android' ? AndroidDialog : IosDialog;
  return <Dialog {...props} />;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { borderRadius: RADIUS.large, paddingVertical: 8 },
  title: { fontSize: 17, fontWeight: 'bold', padding: 12, textAlign: 'center' },
  buttons: { flexDirection: 'row' },
  button: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  buttonLabel: { fontSize: 16, fontWeight: 'bold' },
});
