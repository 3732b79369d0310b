import StepDiscs from '../common/StepDiscs';

const STEPS = {
  file: { label: 'File', icon: 'file-upload-outline' },
  columns: { label: 'Columns', icon: 'table-column' },
  preview: { label: 'Check', icon: 'format-list-checks' },
  saved: { label: 'Saved', icon: 'check' },
};

export default function ImportSteps({ step }) {
  return <StepDiscs steps={Object.values(STEPS)} current={Object.keys(STEPS).indexOf(step)} />;
}
