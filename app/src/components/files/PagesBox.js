import { useState } from 'react';
import { View } from 'react-native';
import { LIMITS } from '#rules/limits';
import { tw } from '../../styles/theme';
import IconButton from '../common/IconButton';
import IconDisc from '../common/IconDisc';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Labelled from '../forms/Labelled';
import FileLink from './FileLink';
import FileSourceSheet from './FileSourceSheet';

const TILE = tw`h-[150px] w-[108px]`;

/** A form input whose value is a list of storage keys. Send each with `sendFile` before saving the form. */
export default function PagesBox({
  value: keys,
  onChange,
  limit = LIMITS.pagesPerDocument,
  addTitle = 'Add page',
  ...labelled
}) {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Labelled label={labelled.label} error={labelled.error} hint={labelled.hint}>
      <View style={tw`flex-row flex-wrap gap-3`}>
        {keys.map((key, index) => (
          <View key={key}>
            <FileLink
              fileKey={key}
              title={limit > 1 ? `Page ${index + 1}` : labelled.label}
              style={[TILE, tw`rounded-xl border-2 border-brand`]}
            />
            <IconDisc icon="check" size={24} isSolid style={tw`absolute bottom-2 left-2`} />
            <IconButton
              icon="close"
              tone="red"
              label={`Remove page ${index + 1}`}
              onPress={() => onChange(keys.filter((other) => other !== key))}
              style={tw`absolute top-0 right-0`}
            />
          </View>
        ))}
        {keys.length < limit && (
          <Touchable
            label={addTitle}
            onPress={() => setIsChoosing(true)}
            style={[TILE, tw`items-center justify-center gap-2 rounded-xl border-2 border-outline bg-white p-1`]}
          >
            <IconDisc icon="camera" size={56} />
            <Text variant="label" color="action" style={tw`text-center`}>
              {addTitle}
            </Text>
          </Touchable>
        )}
      </View>
      <FileSourceSheet
        visible={isChoosing}
        title={addTitle}
        limit={limit - keys.length}
        onClose={() => setIsChoosing(false)}
        onPicked={(files) => onChange([...keys, ...files.map(({ key }) => key)])}
      />
    </Labelled>
  );
}
