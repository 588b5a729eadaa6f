export const notifications = /* sql */ `

`;
