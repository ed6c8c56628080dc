import { findGaps } from './check/find-gaps';
import * as content from './src';

const gaps = findGaps(content);

if (gaps.length > 0) {
  console.error(`${gaps.join('\n')}\n\nGaps in the content: ${gaps.length}`);
  process.exitCode = 1;
} else {
  console.log('The content has no gaps.');
}
