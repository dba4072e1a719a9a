import {
  buildAreaChoice,
  chooseNewAreas,
  chooseSuggestedAreas,
} from '@pathchitra/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import Notice from '../../../components/Notice.js';
import QueryList from '../../../components/QueryList.js';
import ImportAreaCard from './ImportAreaCard.js';
import ImportFrame from './ImportFrame.js';
import ImportQuestionFooter from './ImportQuestionFooter.js';

const BULK_ACTIONS = [
  { labelKey: 'imports.areas.createAll', icon: 'plus', chooseAreas: chooseNewAreas },
  {
    labelKey: 'imports.areas.useSuggestions',
    icon: 'check-all',
    chooseAreas: chooseSuggestedAreas,
  },
];

function getAreaKey({ type, parentId, name }) {
  return `${parentId ?? type}/${name}`;
}

/** Lets the admin map or create each area name that the import did not recognise. */
export default function ImportAreasStep({ importState, onAnswer }) {
  const { t } = useTranslation();
  const [choicesByKey, setChoicesByKey] = useState({});
  const areas = importState.preview.unmatchedAreas.map((area) => ({
    ...area,
    ...choicesByKey[getAreaKey(area)],
  }));
  const unresolvedAreas = areas.filter(({ targetName }) => !targetName);
  const newAreas = areas.filter(({ name, targetName }) => name === targetName);

  function addChoices(choices) {
    const entries = choices.map((choice) => [getAreaKey(choice), { ...choice, isAnswered: true }]);
    setChoicesByKey({ ...choicesByKey, ...Object.fromEntries(entries) });
  }

  function submitChoices() {
    onAnswer({ areaChoices: areas.map((area) => buildAreaChoice(area, area.targetName)) });
  }

  function renderBulkAction({ labelKey, icon, chooseAreas }) {
    const choices = chooseAreas(unresolvedAreas);
    if (choices.length === 0) return null;
    const label = t(labelKey, { count: choices.length });
    return (
      <Button
        key={labelKey}
        variant="secondary"
        size="small"
        icon={icon}
        label={label}
        onPress={() => addChoices(choices)}
      />
    );
  }

  function renderArea({ item: area }) {
    const newSiblings = newAreas.filter(
      (other) => other !== area && other.parentId === area.parentId,
    );
    return (
      <ImportAreaCard
        area={area}
        newNames={newSiblings.map(({ name }) => name)}
        onChoose={(targetName) => addChoices([buildAreaChoice(area, targetName)])}
      />
    );
  }

  const header = (
    <>
      <Notice
        icon="map-marker-question-outline"
        title={t('imports.areas.title', { count: areas.length })}
        message={t('imports.areas.message')}
      />
      {BULK_ACTIONS.map(renderBulkAction)}
    </>
  );

  return (
    <ImportFrame
      subject={importState.subject}
      step="areas"
      isScrollable={false}
      footer={<ImportQuestionFooter importState={importState} onContinue={submitChoices} />}
    >
      <QueryList
        query={{ data: areas }}
        header={header}
        keyExtractor={getAreaKey}
        renderItem={renderArea}
        // Android detaches a row that the keyboard clips, which would dismiss the row's open sheet.
        removeClippedSubviews={false}
      />
    </ImportFrame>
  );
}
