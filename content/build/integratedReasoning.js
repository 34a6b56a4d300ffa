export const compileIntegratedReasoning = () => ({ items: [], faults: [] });
