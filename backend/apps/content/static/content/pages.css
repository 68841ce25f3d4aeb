/* The content pages: cards, forms, rules and comparisons. */

.page {
  max-width: 1200px;
  font-size: 0.9375rem;
  line-height: 1.5;

  & h2 {
    margin: 0 0 12px;
    font-size: 1.125rem;
  }

  & :is(li, td, th) {
    font-size: inherit;
    line-height: inherit;
  }

  & p {
    margin: 8px 0;
    padding: 0;
  }

  & :is(code, pre) {
    margin: 0;
    font-size: 0.8125rem;
    overflow-wrap: anywhere;
  }

  & .card {
    margin: 0 0 16px;
    padding: 20px;
    border-radius: 20px;
    background: var(--surface);
    box-shadow: 0 4px 12px #00336614;
  }

  & .hint {
    color: var(--text-secondary);
    font-size: 0.875rem;
  }

  & .notice {
    margin: 0 0 16px;
    padding: 12px 20px;
    border-radius: 14px;
  }

  & :is(button, a.primary, a.secondary) {
    display: inline-block;
    padding: 10px 18px;
    border: 1px solid currentcolor;
    border-radius: 14px;
    background: none;
    color: var(--link);
    font: inherit;
    font-weight: 600;
    cursor: pointer;

    &:hover {
      background: var(--surface-tint);
    }

    &.primary {
      border-color: transparent;
      background: var(--amber);
      color: var(--on-amber);
    }

    &.primary:hover {
      background: var(--amber-pressed);
    }

    &.danger {
      margin-left: auto;
      color: var(--danger);
    }
  }

  & table {
    width: 100%;
    table-layout: fixed;
  }

  & tbody tr {
    background: none;
  }
}

.notice.success,
.changes ins {
  background: var(--success-surface);
  color: var(--success);
}

.notice.warning {
  background: var(--warning-surface);
  color: var(--warning);
}

.notice.error,
.changes del {
  background: var(--danger-surface);
  color: var(--danger);
}

.changes td {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.changes th:first-child {
  width: 18%;
  overflow-wrap: anywhere;
}

.item-status,
.tabs,
.action-bar,
.rule header,
.hero {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
}

.tabs {
  margin: 12px 0 16px;
  border-bottom: 1px solid var(--surface-tint);

  & a {
    padding: 10px 12px;
    font-weight: 600;
  }

  & [aria-current] {
    box-shadow: inset 0 -3px var(--link);
  }
}

.action-bar {
  position: sticky;
  bottom: 0;
  padding: 12px 0;
  background: var(--background);
}

.with-aside {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  gap: 16px;
  align-items: start;

  & aside {
    position: sticky;
    top: 16px;
  }

  & aside .sheet {
    max-height: 75vh;
    overflow-y: auto;
  }

  @media (width < 1100px) {
    display: block;
  }
}

.page .sheet {
  max-width: 560px;
  margin-bottom: 16px;

  & h2 {
    margin-top: 20px;
  }

  & li {
    list-style: inherit;
  }
}

.rule {
  margin-bottom: 12px;
  padding-bottom: 12px;
  border-bottom: 1px solid var(--surface-tint);

  & h3 {
    margin: 0;
    padding: 0;
    color: var(--text-primary);
    font-size: 1rem;
  }

  & header a {
    margin-left: auto;
  }

  & .name {
    padding: 1px 6px;
    border-radius: 6px;
    background: var(--surface-tint);
  }
}

.page .formula {
  margin: 4px 0 4px calc(var(--depth) * 24px);
}

.hero {
  justify-content: space-between;
  margin-bottom: 16px;
  padding: 16px 24px;
  border-bottom: 4px solid var(--amber);
  border-radius: 20px;
  background: var(--hero);
  color: var(--on-hero);

  & .version {
    font-size: 2rem;
    font-weight: 700;
    line-height: 1;
  }
}

.dashboard-cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(400px, 100%), 1fr));
  column-gap: 16px;
}

.item-list {
  max-height: 340px;
  margin: 0 0 8px;
  padding: 0;
  overflow-y: auto;

  & li {
    display: flex;
    gap: 12px;
    align-items: start;
    justify-content: space-between;
    padding: 8px 0;
    border-top: 1px solid var(--surface-tint);
  }
}
