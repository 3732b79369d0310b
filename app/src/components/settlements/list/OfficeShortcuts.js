import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { tw } from '../../../styles/theme';
import Card from '../../common/Card';
import IconDisc from '../../common/IconDisc';
import Text from '../../common/Text';
import Touchable from '../../common/Touchable';
import PeriodExportSheet from '../../statements/PeriodExportSheet';

function Shortcut({ label, icon, tone, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={tw`min-w-1/4 grow items-center gap-1 px-1 py-3`}>
      <IconDisc icon={icon} tone={tone} size={40} />
      <Text variant="small" style={tw`text-center`}>
        {label}
      </Text>
    </Touchable>
  );
}

export default function OfficeShortcuts() {
  const { navigate } = useNavigation();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <Card isFlush style={tw`flex-row flex-wrap`}>
      <Shortcut label="Pay run" icon="cash-multiple" onPress={() => navigate('PayRun')} />
      <Shortcut label="Drivers" icon="account-cash" onPress={() => navigate('Drivers')} />
      <Shortcut label="Import" icon="tray-arrow-down" tone="blue" onPress={() => navigate('Import')} />
      <Shortcut label="Export" icon="tray-arrow-up" tone="blue" onPress={() => setIsExporting(true)} />
      <PeriodExportSheet visible={isExporting} onClose={() => setIsExporting(false)} />
    </Card>
  );
}
