import { DraftingPage } from '../pages/DraftingPage';
import { openApp } from './openApp';

/** Opens the AI Draft screen of a fresh install. */
export async function openDrafting(page, queryParameters = {}) {
  const drafting = new DraftingPage(page);
  await openApp(page, queryParameters);
  await drafting.openFromEmptyList();
  return drafting;
}
