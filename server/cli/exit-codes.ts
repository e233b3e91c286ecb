export const EXIT = { failed: 1, misused: 2, foundFault: 3 };

export const EXIT_HELP = `Exit codes:
  0  done
  ${EXIT.failed}  refused or failed
  ${EXIT.misused}  wrong usage
  ${EXIT.foundFault}  "audit" or "partner check" ran, and found a fault`;
