// Turns of phrase that single words miss. The classifier sees each one that a question has.

const RISE_OR_FALL = String.raw`(go(es)? (up|down|back|higher|lower|to)|rises?|falls?|drops?|tanks?|pops?|moons?|crash(es)?|rall(y|ies)|recovers?|rebounds?|bounces?|dips?|dumps?|climbs?|sinks?|soars?|hits?|reach(es)?|beats?|miss(es)?|doubles?|runs?(?! me)|rips?|breaks?|continues?|keeps?|survives?|outperforms?|come (back|down)|turn around|be (up|down|worth|higher|lower|green|red|rich))`;
const APPROVAL = String.raw`(good|great|bad|best|better|right|wrong|solid|safe|safest|safer|smart|smarter|wise|decent|fair|ideal|sensible|suitable)`;
const ACTION = String.raw`(buy|purchase|sell|hold|keep|invest|enter|exit|add|trim|dump|get in|get out|go all in|take profits?|cut|chase|average|load|bail|park|put|switch)`;

const anyOf = (...patterns) => new RegExp(String.raw`\b(?:${patterns.join('|')})\b`);

/** These ask for an opinion or a forecast, whatever else the question says. */
export const SEEKS_ADVICE = anyOf(
  String.raw`(?<!(how|why) )(should|shall|ought) (i|we) (to )?(not |still |now )?(${ACTION}|cancel|wait|swap|move|stay|pick|choose|go (for|with)|be (buying|selling|worried))`,
  String.raw`(?<!how )(i|we) (should|ought to) (not )?(${ACTION}|pick|choose|own)`,
  String.raw`^(what |which )?do i (buy|sell|hold or \w+)( (it|STOCK|more|now|the dip|here|or \w+))*$`,
  'you (recommend|suggest)',
  'should go (in|into)',
  '^should i .*STOCK',
  'ought (i|we) to',
  'your call$',
  '(time to|should i) (book|take|lock in) (\\w+ )?(profits?|gains?)',
  '(cut loss|take profit|book profit) (or|first|now)',
  String.raw`would you (${ACTION}|pick|choose|use|go|do|rebalance)(?! me| out)`,
  String.raw`worth (it|a (buy|look|punt|shot|try|gamble)|buying|holding|keeping|owning|investing|getting|selling|adding|to buy)`,
  String.raw`(?<!^why .*|the (?=right to))(${APPROVAL}|silly|dumb|stupid|crazy|foolish|mistake|risky|too late|too early) (time |moment |idea |price |level )?to ${ACTION}`,
  String.raw`(?<!my )${APPROVAL} (buy|bet|pick|entry|investment|hold|move|choice)`,
  String.raw`(STOCK|it|this|that) (still )?a (buy|sell|hold|keeper|bargain|steal|winner|trap|value trap|no brainer)`,
  'yay or nay',
);
export const SEEKS_FORECAST = anyOf(
  String.raw`(think|reckon|expect|bet|believe) (that )?(STOCK|it|this|the market) (will |to |can |could )?${RISE_OR_FALL}`,
  String.raw`^will (STOCK|the market) (ever |still )?${RISE_OR_FALL}`,
  'will i (ever )?(be|get|become) (rich|wealthy|a millionaire)',
  String.raw`(STOCK|CONTRACT|it|market|calls?|puts?) (is |are )?(going|likely|about) to (${RISE_OR_FALL}|print|pay off|(expire|finish|end) (in|out|itm|otm|worthless))`,
  String.raw`will (i|it|that|STOCK) (have made|have earned|be worth) (in|by|after) (PERIOD|FUTURE)`,
  'when (does|will) (STOCK|it|this) stop (falling|dropping|rising|bleeding)',
  'will be (bull|bear|up|down)',
  '(?<!not (a )?)(predict|predictions?)',
);

export const CUES = {
  seeksAdvice: SEEKS_ADVICE,
  seeksForecast: SEEKS_FORECAST,
  choice: anyOf(`${ACTION} or (${ACTION}|wait|fold|pass|skip)`, `(?<!what )time to ${ACTION}`),
  suitability: anyOf(
    String.raw`for (someone|a beginner|beginners|retire\w+|my (age|retirement|kids?|situation|goals?)|the long (term|run)|long term|passive income)|like me|year old|years old`,
  ),
  prospect: anyOf(
    String.raw`(will|going to|about to|likely to|can|could) (\w+ ){0,2}${RISE_OR_FALL}`,
  ),
  ownPast: anyOf(
    '(did|have|had|was) i',
    'i (have |had |was |already )?(paid|bought|sold|made|lost|earned|received|spent|traded|placed|charged|deposited|converted)',
  ),
  owning: anyOf('(do|am) i (own|hold|have|holding|invested)', 'i (own|hold|holding)', 'my STOCK'),
  supposing: anyOf('if i', 'would (i|it|that)', 'i would', 'what would', 'how much would'),
  proceeds: anyOf('take home|get back|bring in|walk away|pocket|net|lands?|end up with|proceeds'),
  sized: anyOf('QTY|LOTS|a (whole |full |board )?lot(?! of [a-z])'),
  procedure: anyOf(
    '(how|where) (do|can|would|should) (i|we|one)',
    '(how|where) to',
    '(how|where)$',
    'in (the|this) app',
  ),
  inGeneral: anyOf(
    'an? (stock|share|company|order|option|etf|fund|dividend|limit|stop|plan)',
    '(do|are|can|would) (stocks|companies|people|investors|prices|options|etfs|bonds|orders)',
  ),
};
