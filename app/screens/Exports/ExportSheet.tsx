import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/form/ErrorNotice';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { ListCard } from '@/components/ListCard';
import { MenuRow } from '@/components/MenuRow';
import { useDevice } from '@/device/DeviceContext';
import { CSV_EXTENSION, getFileName } from '@/export/fileNames';
import { deleteExport, renameExport } from '@/export/savedFiles';
import { selectUserExports, type ExportFile } from '@/store/exports';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const MAX_NAME_LENGTH = 100;
/** Latin letters with their accents, digits, space, hyphen and underscore. */
const SAFE_NAME = /^[\w À-ÖØ-öø-ž-]*$/;

export function ExportSheet({ file, onClose }: { file: ExportFile; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sharing } = useDevice();
  const [step, setStep] = useState<'actions' | 'rename' | 'delete'>('actions');
  const [error, setError] = useState<{ code: string }>();
  const fileName = getFileName(file.path);
  const usedNames = useAppSelector(selectUserExports).map(({ path }) => getFileName(path).toLowerCase());

  const isAvailable = (name: string) =>
    name + CSV_EXTENSION === fileName || !usedNames.includes((name + CSV_EXTENSION).toLowerCase());
  const nameRule = string()
    .trim()
    .transform((name: string) => name.replace(/\.csv$/i, ''))
    .required(t('exportFiles.nameRequired'))
    .max(MAX_NAME_LENGTH, t('common.tooLong', { count: MAX_NAME_LENGTH }))
    .matches(SAFE_NAME, t('exportFiles.nameInvalid'))
    .test('available', t('exportFiles.nameTaken'), isAvailable);
  const { control, formState, handleSubmit } = useForm({
    resolver: yupResolver(object({ name: nameRule })),
    defaultValues: { name: fileName.slice(0, -CSV_EXTENSION.length) },
  });

  const closeAfter = (action: Promise<void>) => action.then(onClose, () => setError({ code: 'FILE_ERROR' }));
  const submit = handleSubmit(({ name }) => closeAfter(dispatch(renameExport(file.path, name + CSV_EXTENSION))));

  return (
    <FormSheet
      title={step === 'rename' ? t('exportFiles.rename') : t('exportFiles.file')}
      subtitle={fileName}
      onClose={onClose}
      isDirty={formState.isDirty}
      confirmation={
        step === 'delete' && {
          title: t('exportFiles.deleteTitle'),
          message: t('exportFiles.deleteMessage', { name: fileName }),
          confirmLabel: t('common.delete'),
          error,
          onConfirm: () => closeAfter(dispatch(deleteExport(file.path))),
          onCancel: () => setStep('actions'),
        }
      }
    >
      <ErrorNotice error={error} />
      {step === 'rename' ? (
        <>
          <TextField
            control={control}
            name="name"
            label={t('exportFiles.fileName')}
            selectTextOnFocus
            autoFocus
            enterKeyHint="done"
            onSubmitEditing={() => submit()}
          />
          <Button label={t('common.save')} isBusy={formState.isSubmitting} onPress={submit} />
        </>
      ) : (
        <ListCard>
          <MenuRow
            icon="export-variant"
            title={t('common.share')}
            onPress={() => closeAfter(sharing.shareFile(file.path))}
          />
          <MenuRow icon="pencil" title={t('exportFiles.rename')} onPress={() => setStep('rename')} />
          <MenuRow icon="delete" tone="negative" title={t('common.delete')} onPress={() => setStep('delete')} />
        </ListCard>
      )}
    </FormSheet>
  );
}
