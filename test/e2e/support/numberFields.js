/** Clicks before filling: focus unmasks the field, which would undo the selection of `fill`. */
export async function fillNumberField(page, label, text) {
  const field = page.getByRole('textbox', { name: label, exact: true });
  await field.click();
  await field.fill(text);
  await field.blur();
  return field;
}
