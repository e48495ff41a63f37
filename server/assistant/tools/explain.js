import { joined, openScreen, openTab, source } from './findings.js';
import { feeFacts } from './rules/fees.js';

const ABOUT_THE_ACCOUNT = ['cash', 'pnl', 'account_status'];

function actionOf({ label, screen, tab, section }) {
  return screen ? openScreen(label, screen) : openTab(label, tab, section && { section });
}

/** The customer's own figure, or that of the stock in view, for the term just explained. */
async function illustrationOf({ illustratedBy: tool, question }, step, view, tools) {
  const symbols = (step.symbols.length > 0 ? step.symbols : step.inView).slice(0, 1);
  if (!tool || (symbols.length === 0 && !ABOUT_THE_ACCOUNT.includes(tool))) return null;
  const finding = await tools[tool](
    { symbols, text: `${step.text} ${question.toLowerCase()}` },
    view,
  );
  return finding.outcome ? null : finding;
}

export async function explain(step, view, tools) {
  const explainers = step.explainers.map((id) => view.explainers.get(id));
  const findings = explainers.map(({ answer, fees }) => {
    const [lead, ...rest] = answer.trim().split(/(?<=\.) (?=[A-Z])/);
    return { facts: [lead, ...(fees ? feeFacts(view, new RegExp(fees)) : []), ...rest], fewest: 2 };
  });
  const [{ id, file, opens }] = explainers;
  const illustration = await illustrationOf(explainers[0], step, view, tools);
  const neighbours = [...view.explainers.values()].filter((each) => each.file === file);
  const next = neighbours.findIndex((each) => each.id === id) + 1;
  return {
    facts: [...joined(findings).facts, ...(illustration?.facts.filter(Boolean).slice(0, 1) ?? [])],
    fewest: 2,
    sources: [source('Aliquot guide'), ...(illustration?.sources ?? [])],
    actions: [opens && actionOf(opens)],
    followUps: neighbours.slice(next, next + 2).map(({ question }) => question),
  };
}
