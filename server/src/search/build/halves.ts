import { StockBuilder, type StockData } from './stockBuilder';
import { TextBuilder, type TextData } from './textBuilder';

/** The halves take about as long as each other, and a large catalogue's are built side by side. */
export const BUILDERS = { text: TextBuilder, stock: StockBuilder };
export type Half = keyof typeof BUILDERS;

/** A built index, in parts that pass between threads without being copied. Works are numbered by popularity. */
export type IndexData = TextData & StockData;
