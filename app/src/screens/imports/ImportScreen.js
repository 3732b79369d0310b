import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import { chargeCount } from '../../components/imports/chargeCount';
import ColumnsStep from '../../components/imports/ColumnsStep';
import FileStep from '../../components/imports/FileStep';
import ImportProgress from '../../components/imports/ImportProgress';
import PreviewStep from '../../components/imports/PreviewStep';
import SavedStep from '../../components/imports/SavedStep';
import { useImportDraft } from '../../components/imports/useImportDraft';
import { askToDiscard, useLeaveGuard } from '../../utils/useLeaveGuard';
import { useUnloadGuard } from '../../utils/useUnloadGuard';

const DISCARD = {
  title: 'Discard this import?',
  message: 'Your choices have not been saved.',
  cancelLabel: 'Keep checking',
};

function mainAction({ step, file, error, review, isChanged, reread, save, restart }, navigation) {
  if (step === 'file') return file && error?.status >= 500 && { title: 'Retry', onPress: reread };
  if (step === 'columns') return { title: 'Read the file', onPress: reread };
  if (step === 'saved') return { title: 'Done', onPress: navigation.goBack };
  const { count } = review.totals.to_charge;
  if (count > 0) return { title: `Save ${chargeCount(count)}`, onPress: save };
  return isChanged
    ? { title: 'Save my choices', onPress: save }
    : { title: 'Choose another file', variant: 'secondary', onPress: restart };
}

export default function ImportScreen({ navigation }) {
  const draft = useImportDraft();
  const { step, file, progress, error } = draft;
  const action = mainAction(draft, navigation);
  const mayDiscard = async () => !draft.isChanged || askToDiscard(DISCARD);
  useLeaveGuard(draft.isChanged, mayDiscard);
  useUnloadGuard(draft.isChanged);

  const isUnderWay = step === 'columns' || step === 'preview';
  const startOver = {
    icon: 'file-replace-outline',
    label: 'Start over',
    onPress: async () => (await mayDiscard()) && draft.restart(),
  };
  const footer = (progress || error || action) && (
    <>
      {error && <Notice tone="red" text={error.message} />}
      {progress && <ImportProgress {...progress} />}
      {action && <Button isLarge isBusy={Boolean(progress)} {...action} />}
    </>
  );

  return (
    <Screen
      title="Import fuel and tolls"
      subtitle={step !== 'file' && file.name}
      action={isUnderWay && !progress && startOver}
      footer={footer}
    >
      {step === 'file' && <FileStep filename={file?.name} isBusy={Boolean(progress)} onPick={draft.pickFile} />}
      {step === 'columns' && <ColumnsStep preview={draft.preview} answers={draft.answers} onAnswer={draft.answer} />}
      {step === 'preview' && <PreviewStep draft={draft} />}
      {step === 'saved' && <SavedStep saved={draft.saved} onRestart={draft.restart} />}
    </Screen>
  );
}
