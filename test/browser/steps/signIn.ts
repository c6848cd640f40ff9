/** From Welcome, requests a code for `email` and returns the code that was mailed. */
export async function requestCode(page, server, email) {
  const mailCount = (await server.readMail(email)).length + 1;
  await page.getByLabel("Your e-mail address").fill(email);
  await page.getByRole("button", { name: "E-mail me a code" }).click();
  return server.waitForSignInCode(email, mailCount);
}

/** From Welcome, verifies `email`. A member is then signed in; anyone else is on Age & Terms. */
export async function signInWithCode(page, server, email) {
  const code = await requestCode(page, server, email);
  await page.getByLabel("Sign-in code").fill(code);
}

/** Fills and submits Age & Terms. `birthDate` is `YYYY-MM-DD`. */
export async function submitAgeAndTerms(page, birthDate) {
  const [year, month, day] = birthDate.split("-");
  await page.getByLabel("Day", { exact: true }).fill(day);
  await page.getByLabel("Month", { exact: true }).fill(month);
  await page.getByLabel("Year", { exact: true }).fill(year);
  await page.getByRole("checkbox", { name: "I accept the community rules" }).check();
  await page.getByRole("button", { name: "Create my account" }).click();
}

/** From Welcome, creates an account for `email`. The next screen is Mode Choice. */
export async function signUp(page, server, email, birthDate = "1996-05-14") {
  await signInWithCode(page, server, email);
  await submitAgeAndTerms(page, birthDate);
}
