export const imports = /* sql */ `

`;
