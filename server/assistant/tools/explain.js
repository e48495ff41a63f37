import { joined, openScreen, openTab, source } from './findings.js';
import { feeFacts } from './rules/fees.js';

function actionOf({ label, screen, tab, section }) {
  return screen ? openScreen(label, screen) : openTab(label, tab, section && { section });
}

export function explain(step, view) {
  const explainers = step.explainers.map((id) => view.explainers.get(id));
  const findings = explainers.map(({ answer, fees }) => {
    const [lead, ...rest] = answer.trim().split(/(?<=\.) (?=[A-Z])/);
    return { facts: [lead, ...(fees ? feeFacts(view, new RegExp(fees)) : []), ...rest] };
  });
  const [{ id, file, opens }] = explainers;
  const neighbours = [...view.explainers.values()].filter((each) => each.file === file);
  const next = neighbours.findIndex((each) => each.id === id) + 1;
  return {
    ...joined(findings),
    sources: [source('Aliquot guide')],
    actions: [opens && actionOf(opens)],
    followUps: neighbours.slice(next, next + 2).map(({ question }) => question),
  };
}
