@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's own grey for placeholders is too faint, and outranks `placeholderTextColor`. */
input::placeholder,
textarea::placeholder {
  color: var(--muted);
}
