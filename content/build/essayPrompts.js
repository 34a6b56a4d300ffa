export const compileEssayPrompts = () => ({ prompts: [], faults: [] });
