import { escapeCellText } from './escapeCellText';
import { assertXlsxLimit } from './xlsxLimits';

// The table may hold a string twice, so a bounded cache only costs file size.
const MAX_CACHED_STRING_COUNT = 20_000;
const MAX_CACHED_STRING_LENGTH = 300;

/** Assigns indexes to a workbook's strings, and emits their XML incrementally. */
export class SharedStringTable {
  private readonly indexesByText = new Map<string, number>();
  private readonly pendingItems: string[] = [];
  private stringCount = 0;

  /** Returns the index of `text`. */
  addString(text: string): number {
    const cachedIndex = this.indexesByText.get(text);
    if (cachedIndex !== undefined) {
      return cachedIndex;
    }
    assertXlsxLimit('cellLength', text.length);
    const index = this.stringCount;
    this.stringCount += 1;
    this.pendingItems.push(`<si><t xml:space="preserve">${escapeCellText(text)}</t></si>`);
    if (
      this.indexesByText.size < MAX_CACHED_STRING_COUNT &&
      text.length <= MAX_CACHED_STRING_LENGTH
    ) {
      this.indexesByText.set(text, index);
    }
    return index;
  }

  /** Returns the XML of the strings that were added since the previous call. */
  flushXml(): string {
    return this.pendingItems.splice(0).join('');
  }
}
