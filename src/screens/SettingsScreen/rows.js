import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { Dialog, Icon, MenuRow, Row, RowText, useWording } from '../../components/common';
import { changeAlerts, selectSettings, settingsChanged } from '../../redux';

/** A setting with a few values, chosen in a dialog. Their names are under `settings.<setting>s`. */
export function ChoiceRow({ icon, setting, values }) {
  const dispatch = useDispatch();
  const { t } = useWording();
  const chosen = useSelector((state) => selectSettings(state)[setting]);
  const [isOpen, setOpen] = useState(false);
  const title = t(`settings.${setting}`);
  const nameOf = (value) => t(`settings.${setting}s.${value}`);
  function choose(value) {
    dispatch(settingsChanged({ [setting]: value }));
    setOpen(false);
  }
  return (
    <>
      <MenuRow icon={icon} title={title} description={nameOf(chosen)} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          {values.map((value) => (
            <Row
              key={value}
              role="radio"
              aria-checked={value === chosen}
              label={nameOf(value)}
              onPress={() => choose(value)}
              style={styles.option}
            >
              <Icon
                name={value === chosen ? 'check-circle' : 'circle'}
                tone={value === chosen ? 'primary' : 'muted'}
              />
              <RowText title={nameOf(value)} />
            </Row>
          ))}
        </Dialog>
      )}
    </>
  );
}

/** A switch for a setting that needs notifications. The whole row is its target. */
export function AlertRow({ icon, setting, description }) {
  const dispatch = useDispatch();
  const title = useWording().t(`settings.${setting}`);
  const isOn = useSelector((state) => selectSettings(state)[setting]);
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      label={title}
      onPress={() => dispatch(changeAlerts(settingsChanged({ [setting]: !isOn })))}
    >
      <Icon name={icon} tone="primary" />
      <RowText title={title} description={description} />
      <View aria-hidden inert style={styles.passive}>
        <Switch value={isOn} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: 0, borderBottomWidth: 0 },
  passive: { pointerEvents: 'none' },
});
