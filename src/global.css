@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's own grey for placeholders is too faint, and outranks `placeholderTextColor`. */
input::placeholder,
textarea::placeholder {
  color: var(--muted);
}

/* React Navigation takes a covered screen out of the layout, where a list measures its rows as 0 and goes blank. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
