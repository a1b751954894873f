// A phone withholds nothing from an app whose server speaks plain HTTP. See the browser's twin.

export function allowPlainHttp() {}
