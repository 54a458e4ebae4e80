import { t } from 'i18next';
import type { ReactNode } from 'react';
import { ButtonRow, PillButton } from '@/components/PillButton';

export function SaveOrDelete({
  onSave,
  onDelete,
}: {
  onSave: () => unknown;
  onDelete?: () => unknown;
}): ReactNode {
  return (
    <ButtonRow>
      {onDelete && (
        <PillButton
          variant="dangerLink"
          label={t('common.delete')}
          className="grow bg-default"
          onPress={onDelete}
        />
      )}
      <PillButton label={t('common.save')} className="grow basis-32" onPress={onSave} />
    </ButtonRow>
  );
}
