import { Tag } from '../kit';

/** Marks content that the feed sent as made up. */
export const SampleTag = ({ of: records }) =>
  records.some((record) => record?.isSample) ? <Tag label="Sample" tone="warning" /> : null;
