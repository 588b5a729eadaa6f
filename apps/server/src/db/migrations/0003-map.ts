export const map = /* sql */ `

`;
