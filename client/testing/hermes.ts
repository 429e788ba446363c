// Hermes lacks these, so the type check must refuse them. A dependency's types could bring them back unnoticed.

// @ts-expect-error -- ES2023
[1].toSorted();
// @ts-expect-error -- ES2024
Object.groupBy([1], String);
// @ts-expect-error -- ES2026
Array.fromAsync([1]);
// @ts-expect-error -- ES2025
new Set([1]).values().map(String);
