/** Clicks the topmost button named `name`: screens below the current one stay in the page. */
export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}
