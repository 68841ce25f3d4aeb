/* Pécule's colours, mapped onto the variables of Django's admin. */

:root,
html[data-theme] {
  color-scheme: light dark;
  --background: light-dark(#f4f9fd, #06172b);
  --surface: light-dark(#ffffff, #0e2743);
  --surface-tint: light-dark(#e6f2fc, #153657);
  --text-primary: light-dark(#003366, #eaf4fc);
  --text-secondary: light-dark(#46627f, #a9c2d8);
  --link: light-dark(#006699, #5cc8f5);
  --control-border: light-dark(#64849d, #7396b3);
  --hero: light-dark(#07a3e4, #075a85);
  --on-hero: light-dark(#00264d, #ffffff);
  --amber: #ffbb00;
  --amber-pressed: #e6a800;
  --on-amber: #003366;
  --success: light-dark(#0f6e40, #6fdba0);
  --success-surface: light-dark(#e3f5eb, #0d3828);
  --warning: light-dark(#7a5200, #ffd466);
  --warning-surface: light-dark(#fff4d1, #3a2e08);
  --danger: light-dark(#b3261e, #ffa399);
  --danger-surface: light-dark(#fdecea, #451b1b);

  --font-family-primary: Inter, system-ui, 'Segoe UI', Roboto, sans-serif;
  --primary: var(--surface-tint);
  --secondary: var(--link);
  --accent: var(--text-primary);
  --body-fg: var(--text-primary);
  --body-bg: var(--surface);
  --body-quiet-color: var(--text-secondary);
  --body-medium-color: var(--text-secondary);
  --body-loud-color: var(--text-primary);
  --header-bg: var(--surface-tint);
  --header-color: var(--text-primary);
  --header-branding-color: var(--text-primary);
  --header-link-color: var(--text-primary);
  --breadcrumbs-bg: var(--background);
  --breadcrumbs-fg: var(--text-secondary);
  --breadcrumbs-link-fg: var(--link);
  --link-fg: var(--link);
  --link-hover-color: var(--text-primary);
  --link-selected-fg: var(--link);
  --hairline-color: var(--surface-tint);
  --border-color: var(--control-border);
  --error-fg: var(--danger);
  --message-success-bg: var(--success-surface);
  --message-warning-bg: var(--warning-surface);
  --message-error-bg: var(--danger-surface);
  --darkened-bg: var(--background);
  --selected-bg: var(--surface-tint);
  --selected-row: var(--surface-tint);
  --button-fg: var(--on-amber);
  --button-bg: var(--amber);
  --button-hover-bg: var(--amber-pressed);
  --default-button-bg: var(--amber);
  --default-button-hover-bg: var(--amber-pressed);
  --object-tools-fg: var(--on-amber);
  --object-tools-bg: var(--amber);
  --object-tools-hover-bg: var(--amber-pressed);
}

html[data-theme='light'] {
  color-scheme: light;
}

html[data-theme='dark'] {
  color-scheme: dark;
}

body {
  background: var(--background);
}

#site-name a {
  display: flex;
  gap: 12px;
  align-items: center;
  font-size: 1.25rem;
  font-weight: 700;
}

#site-name img {
  width: 36px;
}

#user-tools,
#logout-form button,
.object-tools a:link,
.object-tools a:visited,
.module caption,
thead th {
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}

.object-tools a.addlink {
  padding: 10px 16px;
  background-image: none;
}

#content h1 {
  color: var(--text-primary);
  font-size: 1.625rem;
  font-weight: 700;
}

#nav-sidebar .module tr {
  background: none;
}

#nav-sidebar .module th,
#nav-sidebar .module td {
  padding-block: 12px;
  font-size: 0.875rem;
}

.dashboard #content {
  width: auto;
}

div.breadcrumbs a,
.notice a {
  text-decoration: underline;
}

#changelist .field-show_title {
  min-width: 240px;
}

#changelist .field-slug {
  color: var(--text-secondary);
  overflow-wrap: anywhere;
}

#changelist,
#changelist-filter h2 {
  background: none;
}

#changelist-filter {
  flex-basis: 160px;
}

#nav-filter {
  display: none;
}

#changelist td,
#changelist tbody th {
  padding-block: 10px;
  font-size: 0.875rem;
}

.login #container {
  border-radius: 20px;
}

.badge {
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--surface-tint);
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.badge.draft {
  background: var(--warning-surface);
  color: var(--warning);
}

.badge.reviewed {
  color: var(--link);
}

.badge.published {
  background: var(--success-surface);
  color: var(--success);
}
