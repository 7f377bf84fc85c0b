export { MatchLine, matchLineHeight } from './MatchLine';
export { MessageReport } from './MessageReport';
export { MatchPicks, PickRow } from './PickRow';
export { PoolPrompt } from './PoolPrompt';
export { PoolRulesAction } from './PoolRulesAction';
export { describeOutcome, PredictionOutcome } from './PredictionOutcome';
export { ScoreInputs } from './ScoreInputs';
export { PredictionsProblem, StorageProblem } from './StorageProblem';
export { useFamily, usePoolName } from './useFamily';
