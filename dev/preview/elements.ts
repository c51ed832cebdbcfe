export const phoneElement = getElement('phone');
export const panelElement = getElement('panel');

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (element === null) {
    throw new Error(`index.html has no element with id ${id}`);
  }
  return element;
}
