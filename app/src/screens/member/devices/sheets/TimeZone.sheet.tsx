import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Copy } from '@/components/Copy';
import { TextBox } from '@/components/fields/TextBox';
import { Row } from '@/components/Row';
import { PopupSheet } from '@/layouts/Sheet.layout';
import { cityOf, zonesMatching } from '@/lib/import/timeZones';

interface TimeZoneSheetProps {
  /** Without a name for the device's own zone. */
  onChoose: (zoneName?: string) => void;
  onClose: () => void;
}

export function TimeZoneSheet({ onChoose, onClose }: TimeZoneSheetProps): ReactNode {
  const [query, setQuery] = useState('');
  const names = zonesMatching(query);
  function choose(zoneName?: string): void {
    onChoose(zoneName);
    onClose();
  }
  return (
    <PopupSheet title={t('devices.import.zone')} onClose={onClose}>
      <TextBox
        label={t('devices.import.findZone')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        maxLength={60}
      />
      {query === '' && <Row title={t('devices.import.deviceZone')} onPress={() => choose()} />}
      {names.map((name) => (
        <Row key={name} title={cityOf(name)} detail={name.replace(/_/g, ' ')} onPress={() => choose(name)} />
      ))}
      {names.length === 0 && <Copy tone="muted">{t('devices.import.noZone')}</Copy>}
    </PopupSheet>
  );
}
