import { View } from 'react-native';
import { IMPORT_KINDS } from '#rules/imports/importTerms';
import { KIND_LABELS } from '#rules/items';
import { tw } from '../../styles/theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Labelled from '../forms/Labelled';

/** Any number of the imported `kinds`. */
export default function KindToggles({ label, hint, kinds = IMPORT_KINDS, value, onChange }) {
  const toggle = (kind) => onChange(kinds.filter((each) => (each === kind) !== value.includes(each)));
  return (
    <Labelled label={label} hint={hint}>
      <View role="group" aria-label={label} style={tw`flex-row flex-wrap gap-x-4`}>
        {kinds.map((kind) => {
          const isOn = value.includes(kind);
          return (
            <Touchable
              key={kind}
              role="checkbox"
              aria-checked={isOn}
              label={KIND_LABELS[kind]}
              onPress={() => toggle(kind)}
              style={tw`min-h-12 min-w-12 flex-row items-center gap-1`}
            >
              <Icon name={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'} color={isOn ? 'action' : 'muted'} />
              <Text variant="small">{KIND_LABELS[kind]}</Text>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}
