import {
  buildAreaChoice,
  chooseNewAreas,
  chooseSuggestedAreas,
} from '../../functions/domain/index.js';
import { planImport } from '../../functions/src/imports/import-list.js';

export const AREA_OPTIONS = {
  'create-areas': { type: 'boolean' },
  'accept-suggestions': { type: 'boolean' },
  'skip-unmatched': { type: 'boolean' },
  'map-area': { type: 'string', multiple: true, default: [] },
};

export const AREA_USAGE = `  --create-areas         Create each unmatched upazila that has no suggestion.
  --accept-suggestions   Map each unmatched name to the suggestion that the preview prints.
  --skip-unmatched       Reject the rows whose area is still unmatched, and import the others.
  --map-area "DISTRICT/NAME=UPAZILA"
                         Map one name; repeat the option for more. NAME=NAME creates it, and
                         "district/NAME=DISTRICT" maps a district.`;

function parseMapping(text, areaIndex) {
  const [, parent, name, targetName] = /^([^/]+)\/(.+)=(.+)$/.exec(text) ?? [];
  if (['district', 'division'].includes(parent)) {
    return buildAreaChoice({ type: parent, parentId: null, name }, targetName);
  }
  const district = parent && areaIndex.findArea({ type: 'district', name: parent });
  if (!district) {
    throw new Error(`--map-area "${text}" must be DISTRICT/NAME=UPAZILA, with a known district.`);
  }
  return buildAreaChoice({ type: 'upazila', parentId: district.id, name }, targetName);
}

/** Plans the import of a loaded list with the area choices that the command's `values` make. */
export function planWithAreaOptions(list, options, values) {
  let areaChoices = values['map-area'].map((text) => parseMapping(text, list.areaIndex));
  let plan = planImport(list, { ...options, areaChoices });

  // A district's upazila names can be compared only after the district itself is mapped.
  for (const types of [['division', 'district'], ['upazila']]) {
    const openAreas = plan.summary.unmatchedAreas.filter(
      ({ type, isAnswered }) => types.includes(type) && !isAnswered,
    );
    const bulkChoices = [
      ...(values['create-areas'] ? chooseNewAreas(openAreas) : []),
      ...(values['accept-suggestions'] ? chooseSuggestedAreas(openAreas) : []),
    ];
    if (bulkChoices.length === 0) continue;
    areaChoices = [...areaChoices, ...bulkChoices];
    plan = planImport(list, { ...options, areaChoices });
  }
  return plan;
}
