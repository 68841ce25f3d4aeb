'use strict';

/** Shows only the fields that apply to the kind chosen in `select`. */
const showFieldsOfKind = select => {
  for (const input of select.closest('.row').querySelectorAll('[data-kinds]')) {
    input.closest('.field').hidden = !input.dataset.kinds.split(' ').includes(select.value);
  }
};

const showFieldsOfKinds = () =>
  document.querySelectorAll('[data-selects-kind]').forEach(showFieldsOfKind);

const addRow = section => {
  const countInput = section.querySelector('[name$="-TOTAL_FORMS"]');
  const template = section.querySelector('template');
  template.insertAdjacentHTML(
    'beforebegin',
    template.innerHTML.replaceAll('__prefix__', countInput.value)
  );
  countInput.value = Number(countInput.value) + 1;
  showFieldsOfKinds();
  template.previousElementSibling.querySelector('input, textarea, select').focus();
};

const insertChosenName = searchInput => {
  if (![...searchInput.list.options].some(option => option.value === searchInput.value)) return;
  const formula = document.getElementById(searchInput.dataset.insertsInto);
  formula.setRangeText(searchInput.value, formula.selectionStart, formula.selectionEnd, 'end');
  formula.focus();
  searchInput.value = '';
};

document.addEventListener('click', event => {
  const { addsRow, confirmation } = event.target.dataset;
  if (addsRow !== undefined) addRow(event.target.closest('.rows'));
  if (confirmation && !window.confirm(confirmation)) event.preventDefault();
});

document.addEventListener('change', event => {
  if (event.target.dataset.insertsInto) insertChosenName(event.target);
  showFieldsOfKinds();
});
showFieldsOfKinds();

const editorForm = document.querySelector('form.editor');
editorForm?.addEventListener('input', () => editorForm.toggleAttribute('data-has-changes', true));
editorForm?.addEventListener('submit', () => editorForm.removeAttribute('data-has-changes'));
window.addEventListener('beforeunload', event => {
  if (editorForm?.hasAttribute('data-has-changes')) event.preventDefault();
});
