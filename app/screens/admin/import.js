import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import DiscardDialog from '../../components/DiscardDialog.js';
import { useImportPreview } from '../../hooks/admin/useImportPreview.js';
import { useImportRun } from '../../hooks/admin/useImportRun.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import ImportAreasStep from './components/ImportAreasStep.js';
import ImportDefaultsStep from './components/ImportDefaultsStep.js';
import ImportFileStep from './components/ImportFileStep.js';
import ImportPreviewStep from './components/ImportPreviewStep.js';
import ImportProgressStep from './components/ImportProgressStep.js';
import ImportResultStep from './components/ImportResultStep.js';

function findUnansweredStep({ preview, options }) {
  const needsDefault = Object.entries(preview.defaultedCounts).some(
    ([field, count]) => count > 0 && !options.defaults[field],
  );
  if (needsDefault) return 'defaults';
  return preview.unmatchedAreas.every(({ isAnswered }) => isAnswered) ? null : 'areas';
}

/** Imports a list of schools or users: file, open questions, preview, progress and result. */
export default function ImportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { subject } = route.params;
  const importState = useImportPreview(subject);
  const { progress, runImport } = useImportRun(importState);
  const [reopenedStep, setReopenedStep] = useState(null);

  const isFinished = progress !== null && progress.writtenEntries.length === progress.totalCount;
  const { defaults, areaChoices } = importState.options;
  const hasAnswers = areaChoices.length > 0 || Object.keys(defaults).length > 0;
  const questionStep = importState.preview && (reopenedStep ?? findUnansweredStep(importState));
  const guard = useDiscardGuard(Boolean(progress || hasAnswers || questionStep) && !isFinished);

  async function answerQuestion(changes) {
    if (await importState.changeOptions(changes)) setReopenedStep(null);
  }

  function renderStep() {
    if (isFinished) {
      return (
        <ImportResultStep
          importState={importState}
          writtenEntries={progress.writtenEntries}
          onDone={navigation.goBack}
        />
      );
    }
    if (progress)
      return <ImportProgressStep subject={subject} progress={progress} onResume={runImport} />;
    if (!importState.preview) return <ImportFileStep importState={importState} />;
    if (questionStep === 'defaults')
      return <ImportDefaultsStep importState={importState} onAnswer={answerQuestion} />;
    if (questionStep === 'areas')
      return <ImportAreasStep importState={importState} onAnswer={answerQuestion} />;
    return (
      <ImportPreviewStep
        importState={importState}
        onReopenStep={setReopenedStep}
        onImport={runImport}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <DiscardDialog
        guard={guard}
        keyPrefix="imports.leave"
        message={progress ? t('imports.leave.startedMessage') : undefined}
      />
    </>
  );
}
