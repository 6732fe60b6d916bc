/** Names are sorted here because the two databases disagree about accents. */
export const alphabetically = new Intl.Collator('pt-BR', { numeric: true }).compare;
