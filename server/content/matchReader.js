import { matchFields, matchSlips, toMatch } from './matchFile.js';
import { ContentError, decode } from './text.js';
import { readFields } from './yamlFields.js';

export const MATCH_ENDINGS = ['.yaml', '.yml', '.json'];

export function readMatch(bytes, id) {
  if (!/^m[1-9]\d*$/.test(id)) throw ContentError.of('name of file', 'must be the match’s number, such as m12.yaml');
  const { fields: typed } = readFields(decode(bytes), matchFields);
  const record = toMatch(typed, id);
  const slips = [...matchSlips(typed, record)];
  if (slips.length > 0) throw new ContentError(slips);
  return { record, slips };
}

export const reviewTournament = () => ({ faults: [] });
