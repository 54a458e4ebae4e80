import { findDrugs } from '@metabolic/catalog/drugs';
import { MAX_NAME_LENGTH } from '@metabolic/core/schemas/limits';
import type { Drug } from '@metabolic/core/schemas/medication';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { TextBox } from '@/components/fields/TextBox';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { useWorkspace } from '@/contexts/Workspace.context';
import { fetchDrugs } from '@/services/drugs';
import type { MedicationValues } from './medicationForm';

const MOST_SHOWN = 4;

/** The server's dictionary, with the bundled one while that is unanswered or out of reach. */
function useDrugMatches(query: string): Drug[] {
  const { api } = useWorkspace();
  const enabled = query.length >= 2 && query.length <= MAX_NAME_LENGTH;
  const { data } = useQuery({
    queryKey: ['drugs', query],
    queryFn: ({ signal }) => fetchDrugs(api, query, signal),
    enabled,
    staleTime: Infinity,
  });
  return enabled ? (data ?? findDrugs(query)).slice(0, MOST_SHOWN) : [];
}

export function DrugNameField<Output>({
  control,
}: {
  control: Control<MedicationValues, unknown, Output>;
}): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'name' });
  const { field: rxcui } = useController({ control, name: 'rxcui' });
  const [isSearching, setIsSearching] = useState(false);
  const matches = useDrugMatches(isSearching ? value.trim() : '');

  function setName(name: string, drug?: Drug): void {
    onChange(name);
    rxcui.onChange(drug?.rxcui ?? '');
    setIsSearching(!drug);
  }

  return (
    <>
      <TextBox
        ref={ref}
        label={t('medications.name')}
        hint={t('medications.nameHint')}
        error={fieldState.error?.message}
        value={value}
        onChangeText={setName}
        autoFocus={value === ''}
        autoCorrect={false}
        autoComplete="off"
      />
      {matches.length > 0 && (
        <Panel className="gap-2 py-3">
          {matches.map((drug) => (
            <Row
              key={`${drug.name} ${drug.form}`}
              title={drug.name}
              detail={[drug.alsoCalled, drug.form].filter(Boolean).join(' · ')}
              onPress={() => setName(drug.name, drug)}
            />
          ))}
        </Panel>
      )}
    </>
  );
}
