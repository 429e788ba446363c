/** The error codes after which the same reward may be bought on its new terms. */
export const changedTerms = ['cost_changed', 'reward_changed'];
