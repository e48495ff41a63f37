// Softmax regression over TF-IDF features, trained by stochastic gradient descent.

const EPOCHS = 8;
const FIRST_RATE = 2.5;
// Hiding some features on each pass stops any one word from deciding alone.
const DROPOUT = 0.45;
const SMALLEST_ERROR = 0.002;

/** Park and Miller's generator: the same content must always give the same model. */
function seededRandom() {
  let state = 1;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function vectorOf(features, { columns, rarity }) {
  const [indices, values] = [[], []];
  let squares = 0;
  for (const [name, weight] of features) {
    const index = columns.get(name);
    // A feature never seen still lengthens the vector, so strange questions get flatter odds.
    const value = weight * (index === undefined ? rarity.unseen : rarity.byColumn[index]);
    squares += value ** 2;
    if (index === undefined) continue;
    indices.push(index);
    values.push(value);
  }
  return { indices, values: values.map((value) => value / Math.sqrt(squares)) };
}

function oddsOf({ indices, values }, { weights, labels: { length } }) {
  const odds = new Float64Array(length);
  for (let at = 0; at < indices.length; at += 1) {
    const row = indices[at] * length;
    for (let label = 0; label < length; label += 1)
      odds[label] += weights[row + label] * values[at];
  }
  let total = 0;
  for (let label = 0; label < length; label += 1) total += odds[label] = Math.exp(odds[label]);
  for (let label = 0; label < length; label += 1) odds[label] /= total;
  return odds;
}

function thinned({ indices, values }, random) {
  const kept = { indices: [], values: [] };
  for (let at = 0; at < indices.length; at += 1) {
    if (random() < DROPOUT) continue;
    kept.indices.push(indices[at]);
    kept.values.push(values[at] / (1 - DROPOUT));
  }
  return kept;
}

function learn(model, vector, rightLabel, rate) {
  const { indices, values } = vector;
  const odds = oddsOf(vector, model);
  for (let label = 0; label < odds.length; label += 1) {
    const error = Number(label === rightLabel) - odds[label];
    if (Math.abs(error) < SMALLEST_ERROR) continue;
    for (let at = 0; at < indices.length; at += 1) {
      model.weights[indices[at] * odds.length + label] += rate * error * values[at];
    }
  }
}

function untrainedFor(examples) {
  const counts = new Map();
  for (const { features } of examples) {
    for (const name of features.keys()) counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  // The root softens TF-IDF, since common words such as "my" and "will" matter here.
  const rarityOf = (count) => Math.sqrt(1 + Math.log(examples.length / count));
  const labels = [...new Set(examples.map(({ label }) => label))];
  return {
    labels,
    columns: new Map([...counts.keys()].map((name, index) => [name, index])),
    rarity: { byColumn: Float32Array.from(counts.values(), rarityOf), unseen: rarityOf(1) / 2 },
    weights: new Float32Array(counts.size * labels.length),
  };
}

/** Learns from `[{label, features}]`, and gives a model made of plain data. */
export function train(examples, firstRate = FIRST_RATE) {
  const model = untrainedFor(examples);
  const random = seededRandom();
  const rows = examples.map(({ label, features }) => ({
    vector: vectorOf(features, model),
    label: model.labels.indexOf(label),
  }));
  for (let epoch = 0; epoch < EPOCHS; epoch += 1) {
    for (const row of rows) row.turn = random();
    rows.sort((a, b) => a.turn - b.turn);
    const rate = firstRate * (1 - epoch / EPOCHS);
    for (const { vector, label } of rows) learn(model, thinned(vector, random), label, rate);
  }
  return model;
}

/** Gives `[{label, odds}]` for every label. The odds add up to one. */
export function classify(model, features) {
  const odds = oddsOf(vectorOf(features, model), model);
  return model.labels.map((label, index) => ({ label, odds: odds[index] }));
}
