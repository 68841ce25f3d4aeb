/* Form fields and the rows of a list. */

.fields {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  align-items: end;
  margin-bottom: 16px;
}

.field {
  flex: 1 1 45%;
  min-width: min(200px, 100%);

  &:is(.textarea, .checkboxselectmultiple, .checkbox) {
    flex-basis: 100%;
  }

  & > label,
  & legend {
    display: block;
    margin-bottom: 4px;
    font-weight: 600;
  }

  & > .hint {
    margin: 0 0 4px;
  }

  & > :is(input:not([type='checkbox']), select, textarea) {
    box-sizing: border-box;
    width: 100%;
    height: auto;
    min-height: 42px;
    margin: 0;
    padding: 8px 12px;
    border: 1px solid var(--control-border);
    border-radius: 10px;
    background: var(--surface);
    color: inherit;
    font: inherit;
  }

  & > textarea {
    max-height: 70vh;
    field-sizing: content;
  }

  & > :is(input:not([type='checkbox']), select, textarea)[aria-invalid='true'] {
    border-color: var(--danger);
  }

  &.checkbox {
    display: flex;
    flex-direction: row-reverse;
    gap: 8px;
    justify-content: start;
  }

  &[data-name='formula'] textarea {
    min-height: 160px;
    font-family: var(--font-family-monospace);
    font-size: 0.875rem;
    white-space: pre;
  }

  & fieldset {
    border: 0;
  }

  & fieldset > div {
    max-height: 220px;
    padding: 8px 12px;
    overflow-y: auto;
    border: 1px solid var(--control-border);
    border-radius: 10px;
    line-height: 1.8;
  }

  &[data-name='title'] {
    flex-basis: 60%;
  }

  &[data-name='body'] textarea {
    min-height: 320px;
  }
}

.row {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--background);

  & .field {
    flex-basis: 25%;
  }

  & .field:is([data-name='description'], [data-name='profile']) {
    flex-basis: 100%;
    order: 1;
  }

  & .field:is([data-name='ORDER'], [data-name='DELETE']) {
    flex: 0 0 100px;
    min-width: 0;
  }

  &:has([name$='-DELETE']:checked) .field:not(.checkbox) {
    opacity: 0.5;
  }
}
